import type { CloudSync } from '@/services/cloudSync/CloudSync';
import { FakeCloud } from '../../dev/cloud/FakeCloud';
import { createInProcessTransport, FakeCloudSync } from '../../dev/cloud/FakeCloudSync';
import { FakeAndroidDevice } from '../fakes/drive/FakeAndroidDevice';
import { getEmail } from '../fakes/drive/FakeDrive';
import { FakeDriveServer } from '../fakes/drive/FakeDriveServer';

export type ContractDevice = {
  cloudSync: CloudSync;
  signIn(userId: string): Promise<void>;
  /** Shares the zone and resolves with the invitation URL. */
  inviteUser(zoneId: string, userId: string): Promise<string>;
  openLink(url: string): Promise<void>;
  goOffline(): void;
  exhaustQuota(): void;
};

export type ContractProvider = { createDevice(): ContractDevice; stop(): Promise<void> };

export async function startFakeCloudProvider(): Promise<ContractProvider> {
  const cloud = new FakeCloud();
  cloud.pageSize = 2;
  return {
    createDevice() {
      const cloudSync = new FakeCloudSync(createInProcessTransport(cloud), null);
      let invitationUrl = '';
      cloudSync.onInvitationCreated = (url) => (invitationUrl = url);
      return {
        cloudSync,
        signIn: (userId) => cloudSync.switchAccount(userId),
        inviteUser: (zoneId) => cloudSync.shareZone(zoneId).then(() => invitationUrl),
        openLink: (url) => cloudSync.emitEvent({ type: 'shareReceived', url }),
        goOffline: () => (cloudSync.mode = 'offline'),
        exhaustQuota: () => (cloudSync.mode = 'refuse'),
      };
    },
    stop: async () => {},
  };
}

export async function startDriveProvider(): Promise<ContractProvider> {
  const server = new FakeDriveServer();
  await server.start();
  return {
    createDevice() {
      const device = new FakeAndroidDevice(server, '');
      return {
        cloudSync: device.cloudSync,
        signIn(userId) {
          device.googleAccount.selectedUserId = userId;
          return device.cloudSync.requestConsent();
        },
        async inviteUser(zoneId, userId) {
          const options = { title: 'Tuesday Readers', inviteeEmail: getEmail(userId) };
          await device.cloudSync.shareZone(zoneId, options);
          return device.sharedMessages.at(-1)!.split('\n').at(-1)!;
        },
        openLink: async (url) => device.openLink(url),
        goOffline: () => (device.isOnline = false),
        exhaustQuota: () => (server.drive.isStorageFull = true),
      };
    },
    stop: () => server.stop(),
  };
}
