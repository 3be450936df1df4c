<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
        <!-- Tints the date dialog and the text selection handles. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="BaseLaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/brand_navy</item>
        <item name="android:navigationBarColor">@color/brand_navy</item>
    </style>

    <style name="LaunchTheme" parent="BaseLaunchTheme" />
</resources>
