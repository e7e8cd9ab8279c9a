/* The colour is the `foreground` token. */
:focus-visible {
  outline: 2px solid #1f1a14;
  outline-offset: 2px;
}
