/** Gives each test of a file its own fake clock, with no timer left over. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}
