<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33.65,46.99v14.03"
        android:strokeColor="#FF7FA8"
        android:strokeLineCap="round"
        android:strokeWidth="5.29" />
    <path
        android:pathData="M41.79,38.71v30.59"
        android:strokeColor="#FF9F5A"
        android:strokeLineCap="round"
        android:strokeWidth="5.29" />
    <path
        android:pathData="M49.93,33.65v40.71"
        android:strokeColor="#A78BFA"
        android:strokeLineCap="round"
        android:strokeWidth="5.29" />
    <path
        android:pathData="M58.07,42.85v22.31"
        android:strokeColor="#7BD88F"
        android:strokeLineCap="round"
        android:strokeWidth="5.29" />
    <path
        android:pathData="M66.21,36.87v34.27"
        android:strokeColor="#6CB2FF"
        android:strokeLineCap="round"
        android:strokeWidth="5.29" />
    <path
        android:pathData="M74.35,48.37v11.27"
        android:strokeColor="#C9B99B"
        android:strokeLineCap="round"
        android:strokeWidth="5.29" />
</vector>
