<!-- The paths of assets/brand/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M35.5 34h37a3.5 3.5 0 0 1 3.5 3.5v4a3.5 3.5 0 0 1-3.5 3.5h-37a3.5 3.5 0 0 1-3.5-3.5v-4a3.5 3.5 0 0 1 3.5-3.5zM39 34v11h2V34z" />
    <path
        android:fillAlpha="0.8"
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M35.5 48.5h27a3.5 3.5 0 0 1 3.5 3.5v4a3.5 3.5 0 0 1-3.5 3.5h-27a3.5 3.5 0 0 1-3.5-3.5v-4a3.5 3.5 0 0 1 3.5-3.5zM39 48.5v11h2v-11z" />
    <path
        android:fillAlpha="0.6"
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M35.5 63h17a3.5 3.5 0 0 1 3.5 3.5v4a3.5 3.5 0 0 1-3.5 3.5h-17a3.5 3.5 0 0 1-3.5-3.5v-4a3.5 3.5 0 0 1 3.5-3.5zM39 63v11h2V63z" />
</vector>
