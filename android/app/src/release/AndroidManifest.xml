<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- react-native-file-access declares this for its download API, which the app does not call. -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
    <!-- Prevents a transitive Maven dependency from adding network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
