import { patchItem, withoutItem, type Overlays } from './overlay';

export const memberOverlays: Overlays = {
  updateMember: { listMembers: (list, { input, answer }) => patchItem(list, input.params.id, answer ?? {}) },
  removeMember: { listMembers: withoutItem },
  acceptInvitation: { listInvitations: withoutItem },
  declineInvitation: { listInvitations: withoutItem },
  leaveMembership: { listMemberships: withoutItem },
};
