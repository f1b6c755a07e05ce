export class FakeReminderServices {}
