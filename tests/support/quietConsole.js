// The app reports its own faults through the console, as React and the navigator report misuse. So
// any report fails the test in which it is made.
beforeEach(() => {
  for (const level of ['error', 'warn'])
    jest
      .spyOn(console, level)
      .mockImplementation(() => {})
      .mockClear();
});

afterEach(() => {
  const reports = [...console.error.mock.calls, ...console.warn.mock.calls];
  const textOf = (report) => report.map((part) => part?.stack ?? part).join(' ');
  expect(new Set(reports.map(textOf))).toEqual(new Set());
});
