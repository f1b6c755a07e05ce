export const reminderIndexes: string[] = [
  // Finding the next anniversaries then costs the same however many shows have none.
  `CREATE INDEX memorableConcerts
    ON concerts (substr(date, 6), CASE type WHEN 'festivalSet' THEN date ELSE id END)
    WHERE rating >= 4 OR coverPhotoId IS NOT NULL`,
];
