.content {
  flex: 1;
  min-width: 0;
  max-width: 1440px;
  margin-inline: auto;
  padding: 24px clamp(16px, 2.5vw, 32px);
}

.panel {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: linear-gradient(170deg, light-dark(#08624a, #0d3b2c), light-dark(#07301f, #08201a));
  color: white;

  nav {
    flex: 1;
    overflow-y: auto;
    scrollbar-width: thin;
    scrollbar-color: rgb(255 255 255 / 24%) transparent;
  }

  :global(.ant-menu .ant-menu-item-group-title) {
    padding: 10px 28px 0;
    font-size: 12px;
    opacity: 0.8;
  }
}

.brand,
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  white-space: nowrap;
}

.brand {
  padding: 22px 24px 14px;
  font-size: 17px;
}

.account {
  justify-content: space-between;
  padding: 14px 16px 14px 28px;
  border-top: 1px solid rgb(255 255 255 / 12%);

  > span {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

.count {
  min-width: 22px;
  padding: 0 6px;
  border-radius: 10px;
  background: #f4a21e;
  color: #1b1a16;
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
}
