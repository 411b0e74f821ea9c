import { useEffect, useState } from 'react';
import { cleanShareCode } from '../../cloud/typedValues';
import { useDevice } from '../../hooks/common/useDevice';
import { useAttempt } from '../../hooks/common/useErrors';
import { usePreference } from '../../hooks/common/usePreference';
import { OpenedFileImport } from '../media/OpenedFileImport';
import { LinkOpener } from './LinkOpener';

const FILE_URL = /^(file|content):/i;

// Acts on the links and files that the app is opened with, whatever screen it is on.
export function IncomingLinks() {
  const { links } = useDevice();
  const attempt = useAttempt();
  const [fileUrl, setFileUrl] = useState<string | null>(null);
  // Remembered, since the system may end the app while the learner fetches a sign-in code.
  const [code, hold] = usePreference<string | null>('heldShareCode', null);
  const isReady = code !== undefined;

  useEffect(() => {
    if (isReady) {
      return links.watch(url =>
        FILE_URL.test(url)
          ? setFileUrl(url)
          : attempt(() => hold(cleanShareCode(url))),
      );
    }
  }, [isReady, links, attempt, hold]);

  return (
    <>
      {code ? (
        <LinkOpener key={code} code={code} onDone={() => hold(null)} />
      ) : null}
      {fileUrl ? (
        <OpenedFileImport
          key={fileUrl}
          url={fileUrl}
          onDone={() => setFileUrl(null)}
        />
      ) : null}
    </>
  );
}
