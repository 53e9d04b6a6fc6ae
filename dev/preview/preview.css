@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.share-notice {
  position: fixed;
  inset: auto 12px 12px;
  z-index: 10000;
  padding: 12px;
  border-radius: 12px;
  background: #303030;
  color: white;
  font: 13px sans-serif;
  white-space: pre-wrap;
  pointer-events: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #dbd8cc;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #0c0c14;
    /* Makes the frame the containing block of modals, which have position: fixed. */
    transform: translateZ(0);
  }
}
