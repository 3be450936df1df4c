<resources>
    <style name="LaunchTheme" parent="BaseLaunchTheme">
        <item name="android:windowSplashScreenBackground">@color/brand_navy</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    </style>
</resources>
