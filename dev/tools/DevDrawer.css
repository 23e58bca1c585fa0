.dev-handle {
  position: fixed;
  top: 42%;
  left: 0;
  width: 8px;
  height: 48px;
  border-radius: 0 8px 8px 0;
  background: #75604f40;
}

.dev-handle:is(:hover, :focus-visible) {
  width: 16px;
  background: #75604f;
}

.dev-drawer {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 6px;
  width: 270px;
  padding: 16px;
  overflow-y: auto;
  background: #29221c;
  color: #f6ecdb;
  font:
    14px/1.4 system-ui,
    sans-serif;
  box-shadow: 0 0 32px #0006;
}

.dev-drawer :is(header, label) {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 3px 0;
}

.dev-drawer h2 {
  flex: 1;
  font-weight: 600;
}

.dev-drawer h3 {
  margin-top: 8px;
  color: #bfad97;
}

.dev-drawer button {
  padding: 8px 12px;
  border-radius: 8px;
  background: #463a2f;
  text-align: left;
}
