import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createScriptedCloudKit } from './scriptedCloudKit';

const INVITATION = { type: 'shareReceived', url: 'https://www.icloud.com/share/0abc' };

function createListener() {
  return jest.fn().mockResolvedValue(undefined);
}

describe('CloudKit events', () => {
  it.each([{ type: 'accountChanged' }, { type: 'zonesChanged' }, INVITATION])(
    'delivers $type to every listener',
    async (event) => {
      const { cloud, emitNativeEvent } = createScriptedCloudKit();
      const listeners = [createListener(), createListener()];
      listeners.forEach((listener) => cloud.addListener(listener));
      await emitNativeEvent(event);
      expect(listeners.map((listener) => listener.mock.calls)).toEqual([[[event]], [[event]]]);
    },
  );

  it('delivers a natively buffered invitation to the first listener only', () => {
    const { cloud, native, emitNativeEvent } = createScriptedCloudKit();
    native.startEvents.mockImplementation(() => emitNativeEvent(INVITATION));
    const [first, second] = [createListener(), createListener()];
    cloud.addListener(first);
    cloud.addListener(second);
    expect(first.mock.calls).toEqual([[INVITATION]]);
    expect(second).not.toHaveBeenCalled();
  });

  it('keeps an invitation for the next listener after the last one unsubscribes', async () => {
    const { cloud, emitNativeEvent } = createScriptedCloudKit();
    const [removed, next] = [createListener(), createListener()];
    cloud.addListener(removed)();
    await emitNativeEvent(INVITATION);
    cloud.addListener(next);
    expect(removed).not.toHaveBeenCalled();
    expect(next.mock.calls).toEqual([[INVITATION]]);
  });

  it('completes a silent push only after every listener settles', async () => {
    const { cloud, native, emitNativeEvent } = createScriptedCloudKit();
    let finishSync = () => {};
    cloud.addListener(() => Promise.reject(new Error('Listener failure')));
    cloud.addListener(() => new Promise((resolve) => (finishSync = resolve)));

    const delivery = emitNativeEvent({ id: 'push-1', type: 'zonesChanged' });
    await waitForNextTask();
    expect(native.completeEvent).not.toHaveBeenCalled();
    finishSync();
    await delivery;
    expect(native.completeEvent).toHaveBeenCalledWith('push-1');
  });
});
