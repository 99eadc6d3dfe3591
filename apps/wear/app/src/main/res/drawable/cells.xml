<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#b8f135" android:pathData="M13,4h7v7h-7z M4,13h7v7h-7z M13,13h7v7h-7z" />
</vector>
