import { getChildMediaPrefix } from '@domain/media';
import { runDueSweeps, SWEEP_DELAY_MS } from '../../functions/src/account/mediaDeletion';
import { getObjectSize, putObject } from '../../functions/src/media/objectStorage';
import { callFunction, createChild, createMember } from '../support/emulators';

test('removes an upload that finished after its child was deleted', async () => {
  const member = await createMember();
  const child = await createChild(member);
  const mediaId = `${getChildMediaPrefix(member.userId, child.id)}coaching/late.jpg`;
  await callFunction(member, 'deleteChild', { childId: child.id });
  await putObject(mediaId, new Uint8Array(3), 'image/jpeg');

  await runDueSweeps(Date.now() + SWEEP_DELAY_MS);

  expect(await getObjectSize(mediaId)).toBeNull();
});
