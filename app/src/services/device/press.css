[data-press] {
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

/* A slip of the thumb would otherwise start a pan. */
[data-press='lift'] {
  touch-action: none;
}

[data-press]:not([aria-disabled]) {
  cursor: pointer;
}

[data-press]:not([aria-disabled]):active {
  opacity: 0.6;
}
