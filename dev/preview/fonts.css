@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../assets/fonts/inter_regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../assets/fonts/inter_medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../assets/fonts/inter_semibold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../assets/fonts/inter_bold.ttf');
}
