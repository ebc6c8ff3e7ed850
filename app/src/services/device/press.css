[data-press] {
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

[data-press]:not([aria-disabled]) {
  cursor: pointer;
}

[data-press]:not([aria-disabled]):active {
  opacity: 0.6;
}
