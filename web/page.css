@import 'maplibre-gl/dist/maplibre-gl.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
}
