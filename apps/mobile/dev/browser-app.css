/* A phone draws no outline around a focused input and no permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
