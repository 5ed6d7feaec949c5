/* A browser paints a switch's thumb teal and outlines a focused field. A phone does neither. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: white !important;
}

input,
textarea {
  outline: none;
}
