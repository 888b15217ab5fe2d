import { currentStamp } from '../../src/services/clock';

const DAY_MS = 86_400_000;
const NOW = Date.parse('2027-07-01T23:30:00Z');

/**
 * A Date that remembers offsets as Hermes's DateCache.cpp does: the standard offset until a lookup
 * finds another, and daylight saving for the 32 spans of up to 19 days that were used last.
 */
function withZoneCache(phone) {
  let standard = phone.zone.standard;
  let spans = [];

  function offsetAt(instant) {
    const known = spans.find(({ at }) => Math.abs(at - instant) <= 19 * DAY_MS);
    const span = known ?? { at: instant, saving: phone.zone.saving };
    const offset = standard + span.saving;
    spans = [span, ...spans.filter((other) => other !== span)].slice(0, 32);
    if (!known && standard !== phone.zone.standard) [standard, spans] = [phone.zone.standard, []];
    return offset * 60;
  }

  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return -offsetAt(this.getTime());
  });
  for (const field of ['Date', 'Hours']) {
    jest.spyOn(Date.prototype, `get${field}`).mockImplementation(function () {
      return new Date(this.getTime() + offsetAt(this.getTime()) * 60_000)[`getUTC${field}`]();
    });
  }
}

test("after each flight, a stamp has the new zone's day, hour and offset", () => {
  const phone = { zone: { standard: 0, saving: 0 } };
  withZoneCache(phone);
  const stamps = [
    { standard: 0, saving: 0 },
    // Reykjavik to London: only daylight saving differs.
    { standard: 0, saving: 1 },
    { standard: -8, saving: 1 },
    { standard: 9, saving: 0 },
  ].map((zone) => {
    phone.zone = zone;
    return currentStamp();
  });

  expect(stamps).toEqual([
    '2027-07-01T23:30:00.000+00:00',
    '2027-07-02T00:30:00.000+01:00',
    '2027-07-01T16:30:00.000-07:00',
    '2027-07-02T08:30:00.000+09:00',
  ]);
});
