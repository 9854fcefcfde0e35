import type { FakeCloud } from '../../dev/cloud/FakeCloud';
import { selectClubIds } from '../../src/state/selectors';
import type { Oracle } from './Oracle';
import type { Random } from './Random';
import type { SimulatedDevice } from './SimulatedDevice';
import { listUserActions, type Step } from './userActions';

/** The accounts that any device can switch to. */
export const GUEST_USER_IDS = ['sam', 'priya'];

export type StepContext = {
  cloud: FakeCloud;
  clubId: string;
  devices: SimulatedDevice[];
  invitationUrl: string;
  oracle: Oracle;
  random: Random;
};

function createStep(name: string, weight: number, run: () => unknown): Step {
  return { name, weight, run: async () => run() };
}

export function inviteMembers(context: StepContext, { app }: SimulatedDevice) {
  app.cloudSync.onInvitationCreated = (url) => (context.invitationUrl = url);
  return app.actions.inviteMember(context.clubId);
}

function listMembershipSteps(context: StepContext, device: SimulatedDevice): Step[] {
  const { cloud, clubId, oracle, random } = context;
  const { actions, state } = device.app;
  const pickRemovedUserId = () => {
    const userId = random.pickItem(['tom', 'priya'])!;
    oracle.departedUserIds.add(userId);
    return userId;
  };
  if (device.userId === 'maya') {
    return [
      createStep('inviteMember', 3, () => inviteMembers(context, device)),
      createStep('removeMember', 0.4, () => actions.removeMember(clubId, pickRemovedUserId())),
      createStep('removeInSystemSheet', 0.2, () =>
        cloud.removeParticipant('maya', clubId, pickRemovedUserId()),
      ),
    ];
  }
  const isMember = selectClubIds(state, 'member').length > 0;
  return [
    createStep('acceptInvitation', isMember ? 0.5 : 60, () =>
      actions.acceptInvitation(context.invitationUrl),
    ),
    createStep('leaveClub', 0.3, () => {
      oracle.departedUserIds.add(state.userId);
      return actions.leaveClub(clubId, { discardQueued: random.nextBoolean() });
    }),
  ];
}

function listDeviceSteps({ random }: StepContext, device: SimulatedDevice): Step[] {
  const { cloudSync, state } = device.app;
  const isOwnAccount = state.userId === device.userId;
  return [
    createStep('cloudEvent', 12, () => cloudSync.emitEvent({ type: 'zonesChanged' })),
    createStep('goOffline', 4, () => device.setOnline(false)),
    createStep('goOnline', 10, () => device.setOnline(true)),
    createStep('refuseUploads', 1, () => (cloudSync.mode = 'refuse')),
    createStep('restart', 2, () => device.launch()),
    createStep(
      'killAfterWrite',
      2,
      () => (device.writeCountBeforeKill = 1 + random.nextInteger(4)),
    ),
    createStep(
      'toggleStorageFailure',
      device.isStorageFull ? 60 : 1,
      () => (device.isStorageFull = !device.isStorageFull),
    ),
    createStep('switchAccount', isOwnAccount ? 1 : 100, () =>
      cloudSync.switchAccount(
        isOwnAccount ? random.pickItem([null, ...GUEST_USER_IDS])! : device.userId,
      ),
    ),
  ];
}

/** All devices of one account write the same record at once, so that their pushes conflict. */
function editConcurrently({ clubId, devices, random }: StepContext, userId: string) {
  return Promise.all(
    devices
      .filter((device) => device.userId === userId)
      .map(({ app }) => app.actions.setDisplayName(clubId, random.nextId())),
  );
}

/** Everything that can happen next on `device`, with its relative probability. */
export function listSteps(context: StepContext, device: SimulatedDevice): Step[] {
  return [
    ...listUserActions(device.app, context.clubId, context.random),
    ...listMembershipSteps(context, device),
    ...listDeviceSteps(context, device),
    createStep('editConcurrently', 6, () => editConcurrently(context, device.userId)),
  ];
}
