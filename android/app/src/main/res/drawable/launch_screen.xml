<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/night" />
    <item android:width="240dp" android:height="240dp" android:drawable="@drawable/mark" android:gravity="center" />
</layer-list>
