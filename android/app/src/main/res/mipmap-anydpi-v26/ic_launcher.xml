<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/brand_background" />
  <foreground android:drawable="@mipmap/ic_launcher_foreground" />
  <!-- The launcher tints this layer, so only its alpha channel is used. -->
  <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
