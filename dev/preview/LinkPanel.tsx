import type { ChangeEvent } from 'react';
import { openLinkInApp } from '../device/cloud/links';

function openFileInApp({ target }: ChangeEvent<HTMLInputElement>) {
  const [file] = target.files ?? [];
  if (file) {
    openLinkInApp(`content:${URL.createObjectURL(file)}`);
    target.value = '';
  }
}

// Stands for another app on the phone, in which a share link or a course file is tapped.
export function LinkPanel() {
  return (
    <section>
      <h2>Open in the app</h2>
      <form action={fields => openLinkInApp(String(fields.get('link')))}>
        <input
          name="link"
          aria-label="Share link"
          placeholder="Paste a share link"
          required
        />
        <button>Open</button>
      </form>
      <input type="file" aria-label="Course file" onChange={openFileInApp} />
    </section>
  );
}
