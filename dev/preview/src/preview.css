/* A phone shows neither a focus ring on inputs nor permanent scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.hand-off-banner {
  position: fixed;
  inset: 0 0 auto;
  margin: 0;
  padding: 6px 10px;
  background: #222;
  color: #fff;
  font-size: 11px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.fake-map {
  position: absolute;
  inset: 0;
  overflow: clip;
  touch-action: none;
  user-select: none;
}

.fake-map > div {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}

/*
 * A covered screen keeps its size on a phone. The web navigator hides it with `display: none`, which would make
 * its list measure every row as empty and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
