.queue {
  display: grid;
  grid-template: minmax(0, 1fr) / 320px minmax(0, 1fr);
  gap: 16px;
  /* The page's padding, header and tabs take the rest. */
  height: calc(100vh - 186px);
  min-height: 420px;
}

.list,
.panel {
  display: flex;
  flex-direction: column;
  border-radius: var(--ant-border-radius-lg);
  background: var(--ant-color-bg-container);
  box-shadow: 0 2px 12px rgb(60 48 20 / 6%);
}

.list {
  gap: 2px;
  padding: 8px;
  overflow-y: auto;
}

.row {
  padding: 10px 14px;
  border: 0;
  border-radius: 12px;
  background: none;
  font: inherit;
  text-align: start;
  cursor: pointer;

  &:hover {
    background: var(--ant-color-bg-layout);
  }

  &[aria-current='true'] {
    background: var(--ant-color-primary-bg);
  }
}

.post {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  overflow-y: auto;
}

.actions {
  display: flex;
  justify-content: end;
  gap: 12px;
  padding: 14px 24px;
  border-top: 1px solid var(--ant-color-border-secondary);

  button {
    min-width: 112px;
  }
}

@media (width < 768px) {
  .queue {
    grid-template: 160px minmax(0, 1fr) / minmax(0, 1fr);
  }
}
