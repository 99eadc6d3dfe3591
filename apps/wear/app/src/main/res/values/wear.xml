<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
    <!-- By this the phone knows that the app is installed. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>stomp_watch</item>
    </string-array>
</resources>
