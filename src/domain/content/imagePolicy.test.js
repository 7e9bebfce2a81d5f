import { countRemoteImages, decideImageAccess } from './imagePolicy';
import { buildBody } from '../../../test/factories';

test.each([
  ['asks by default', {}, 'ask'],
  ['follows the default policy', { defaultPolicy: 'always' }, 'allowed'],
  ['loads for an allowed sender', { senderPolicy: 'always' }, 'allowed'],
  ['lets a blocked sender override the default', { senderPolicy: 'never', defaultPolicy: 'always' }, 'never'],
  [
    'never loads automatically in Spam',
    { isSpam: true, senderPolicy: 'always', defaultPolicy: 'always' },
    'ask',
  ],
  ['loads on request in Spam', { isSpam: true, isLoadedOnce: true }, 'allowed'],
])('%s', (_name, state, expected) => {
  expect(decideImageAccess({ defaultPolicy: 'ask', ...state })).toBe(expected);
});

test('counts an image in quoted history only while the history shows', () => {
  const body = buildBody('Yes', { quotedBlocks: [{ image: { remoteUrl: 'https://shop.example/a.png' } }] });

  expect([countRemoteImages(body, false), countRemoteImages(body, true)]).toEqual([0, 1]);
});
