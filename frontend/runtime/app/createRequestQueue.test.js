import { createRequestQueue } from './createRequestQueue';

const SPACING_MS = 2500;

function createQueue() {
  jest.useFakeTimers({ now: 1e9 });
  const enqueue = createRequestQueue({ now: () => new Date() }, SPACING_MS);
  return (respond = async () => {}) => {
    const controller = new AbortController();
    const send = jest.fn(respond);
    enqueue({ send, signal: controller.signal }).catch(() => {});
    return { send, abort: () => controller.abort() };
  };
}

const neverRespond = () => new Promise(() => {});

test('the first request is sent without a delay', async () => {
  const request = createQueue()();

  await jest.advanceTimersByTimeAsync(0);

  expect(request.send).toHaveBeenCalled();
});

test.each([
  [SPACING_MS - 1, 0],
  [SPACING_MS, 1],
])('%i ms after a request the next was sent %i times', async (elapsedMs, expectedCount) => {
  const addRequest = createQueue();
  addRequest();
  const next = addRequest();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(next.send).toHaveBeenCalledTimes(expectedCount);
});

test('a request waits while another is in flight', async () => {
  const addRequest = createQueue();
  addRequest(neverRespond);
  const next = addRequest();

  await jest.advanceTimersByTimeAsync(10 * SPACING_MS);

  expect(next.send).not.toHaveBeenCalled();
});

test('aborting the request in flight frees the queue', async () => {
  const addRequest = createQueue();
  const first = addRequest(neverRespond);
  const next = addRequest();
  await jest.advanceTimersByTimeAsync(0);

  first.abort();
  await jest.advanceTimersByTimeAsync(SPACING_MS);

  expect(next.send).toHaveBeenCalled();
});

test('an aborted waiting request is not sent and delays no other', async () => {
  const addRequest = createQueue();
  const [, aborted, last] = [addRequest(), addRequest(), addRequest()];
  await jest.advanceTimersByTimeAsync(1000);

  aborted.abort();
  await jest.advanceTimersByTimeAsync(SPACING_MS - 1000);

  expect(aborted.send).not.toHaveBeenCalled();
  expect(last.send).toHaveBeenCalled();
});

test('a failed request frees the queue', async () => {
  const addRequest = createQueue();
  addRequest(() => Promise.reject(new Error('failed')));
  const next = addRequest();

  await jest.advanceTimersByTimeAsync(SPACING_MS);

  expect(next.send).toHaveBeenCalled();
});
