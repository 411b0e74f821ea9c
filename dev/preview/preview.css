@font-face {
  font-family: Fredoka-Regular;
  src: url('../../assets/fonts/Fredoka-Regular.ttf');
}
@font-face {
  font-family: Fredoka-Medium;
  src: url('../../assets/fonts/Fredoka-Medium.ttf');
}
@font-face {
  font-family: Fredoka-SemiBold;
  src: url('../../assets/fonts/Fredoka-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #06070f;
  color: #fff;
  color-scheme: dark;
  font-family: Fredoka-Regular, sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

.notice {
  margin: auto;
  padding: 24px;
  text-align: center;
}

.desk {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: safe center;
  min-height: 0;
  padding: 16px;
  overflow-x: auto;
}
.desk iframe {
  flex: none;
  max-height: calc(100% - 20px);
  border: 10px solid #1f2337;
  border-radius: 40px;
}
.desk aside {
  display: grid;
  flex: none;
  gap: 12px;
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
}

.desk section,
dialog section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: #14172a;
}
:is(.desk, dialog) h2 {
  margin: 0;
  font:
    18px Fredoka-SemiBold,
    sans-serif;
}
:is(.desk, dialog) p {
  margin: 0;
  color: #c7d2fe;
  font-size: 14px;
}
:is(.desk, dialog) label {
  display: flex;
  gap: 24px;
  align-items: center;
  justify-content: space-between;
}
:is(.desk, dialog) [type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: #7c3aed;
}
:is(.desk, dialog) :is(select, button),
.desk form input,
.desk ::file-selector-button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #2b3068;
  color: inherit;
  font: inherit;
}
.desk :is(form, article) {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
  align-items: center;
  overflow-wrap: anywhere;
}
.desk form input {
  background: #06070f;
}
.desk [type='file'] {
  width: 100%;
  font: inherit;
}
.desk ::file-selector-button {
  margin-right: 10px;
}
.desk code {
  font:
    22px Fredoka-SemiBold,
    sans-serif;
  letter-spacing: 2px;
  user-select: all;
}
.desk article:first-of-type code {
  color: #fbbf24;
}

dialog {
  padding: 0 0 16px;
  border: 0;
  border-radius: 16px;
  background: #14172a;
  text-align: center;
}
dialog::backdrop {
  background: #000a;
}
