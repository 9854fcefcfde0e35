import {
  createNotificationData,
  createOpenDispatcher,
} from '@/services/reminders/createOpenDispatcher';

const TARGET = { clubId: 'club', meetingId: 'meeting' };
const buildData = (at = 1000) =>
  createNotificationData({ ...TARGET, id: 'meeting:30', at, title: '', body: '' });

function createSubscribedDispatcher() {
  const dispatcher = createOpenDispatcher();
  const listener = jest.fn();
  return { ...dispatcher, listener, removeListener: dispatcher.addListener(listener) };
}

it('reports a tap once when the platform reports it twice', () => {
  const { dispatchOpen, listener } = createSubscribedDispatcher();
  dispatchOpen(buildData());
  dispatchOpen(buildData());
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('reports a tap on a rescheduled reminder with the same id', () => {
  const { dispatchOpen, listener } = createSubscribedDispatcher();
  dispatchOpen(buildData(1000));
  dispatchOpen(buildData(2000));
  expect(listener).toHaveBeenCalledTimes(2);
});

it('delivers a cold-start tap to the first listener only', () => {
  const dispatcher = createOpenDispatcher();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  dispatcher.dispatchOpen(buildData());
  dispatcher.addListener(firstListener);
  dispatcher.addListener(secondListener);
  expect(firstListener.mock.calls).toEqual([[TARGET]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('does not call a removed listener', () => {
  const { dispatchOpen, listener, removeListener } = createSubscribedDispatcher();
  removeListener();
  dispatchOpen(buildData());
  expect(listener).not.toHaveBeenCalled();
});

it.each([undefined, {}, { clubId: 1 }])('ignores the notification data %j', (data) => {
  const { dispatchOpen, listener } = createSubscribedDispatcher();
  dispatchOpen(data);
  expect(listener).not.toHaveBeenCalled();
});
