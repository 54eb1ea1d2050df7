html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  flex-direction: column;
  background: #141517;
  scrollbar-color: #80808080 transparent;
}

@media (prefers-color-scheme: light) {
  body {
    background: #f4f3f0;
  }
}

#app {
  display: flex;
  flex: 1;
  min-height: 0;
}
