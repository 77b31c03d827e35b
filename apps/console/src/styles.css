/* The build compiles light-dark() to variables that only this declaration defines. */
:root {
  color-scheme: light dark;
}

body {
  margin: 0;
}

* {
  box-sizing: border-box;
}

h1,
h2,
h3,
p {
  margin: 0;
}

.app {
  min-height: 100vh;
  background: var(--ant-color-bg-layout);
}

/* Text that someone typed: its line breaks stay, and no word overflows. */
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.caption {
  color: var(--ant-color-text-tertiary);
  font-size: 13px;
}

.inset-panel {
  padding: 16px;
  border-radius: 14px;
  background: var(--ant-color-bg-layout);
}
