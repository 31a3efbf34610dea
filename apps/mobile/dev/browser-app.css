/* A phone draws no outline around a focused input and no permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A phone tints selected text and keeps its color. */
::selection {
  background: rgb(0 122 255 / 20%);
}

/* A modal focuses its first control, which in a sheet is the full-window backdrop. */
[role='dialog'] button:empty {
  outline: none;
}

/* The browser's drag and drop would cancel a swipe that starts on an image. */
img {
  -webkit-user-drag: none;
}
