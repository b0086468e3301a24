import assert from "node:assert/strict";
import { test } from "node:test";

import { calendarDateOf, daysOfMonth, noonOf } from "../../src/utilities/calendarDate";

for (const timeZone of ["America/Mexico_City", "America/Santiago", "Asia/Shanghai", "Pacific/Kiritimati"]) {
  test(`a date goes to the picker and comes back unchanged in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    for (const date of ["2027-01-01", "2027-03-04", "2027-09-05", "2028-02-29"]) {
      assert.equal(calendarDateOf(noonOf(date)), date);
    }
  });
}

test("a late evening in Mexico City is still that day, though it is the next in UTC", () => {
  process.env.TZ = "America/Mexico_City";
  assert.equal(calendarDateOf(new Date("2027-03-05T04:00:00Z")), "2027-03-04");
});

test("the month after a 31 January is February, leap day included", () => {
  const days = daysOfMonth("2028-01-31", 1);
  assert.deepEqual([days[0], days.at(-1), days.length], ["2028-02-01", "2028-02-29", 29]);
});
