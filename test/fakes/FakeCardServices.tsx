export class FakeCardServices {}
