import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runPrebuild } from './runPrebuild';

it('starts the React host in a release build only if no scene has connected', () => {
  const appDelegatePath = join(runPrebuild('ios'), 'ios/Stridejar/AppDelegate.swift');

  const releaseCode = /#if !DEBUG(.+?)#endif/s.exec(readFileSync(appDelegatePath, 'utf8'))?.[1];

  expect(releaseCode).toMatch(
    /guard application\.connectedScenes\.isEmpty else \{ return \}\s+factory\.rootViewFactory\.initializeReactHost\(/,
  );
});
