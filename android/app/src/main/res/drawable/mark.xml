<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-10">
        <path android:fillType="evenOdd" android:pathData="M32,37h44a4,4 0 0 1 4,4v8a5,5 0 0 0 0,10v8a4,4 0 0 1 -4,4h-44a4,4 0 0 1 -4,-4v-8a5,5 0 0 0 0,-10v-8a4,4 0 0 1 4,-4zM38,52a2,2 0 0 1 4,0v4a2,2 0 0 1 -4,0zM45,47.5a2,2 0 0 1 4,0v13a2,2 0 0 1 -4,0zM52,44a2,2 0 0 1 4,0v20a2,2 0 0 1 -4,0zM59,49.5a2,2 0 0 1 4,0v9a2,2 0 0 1 -4,0zM66,46.5a2,2 0 0 1 4,0v15a2,2 0 0 1 -4,0z">
            <aapt:attr name="android:fillColor">
                <gradient android:type="linear" android:startX="28" android:startY="37" android:startColor="#FFD666" android:endX="80" android:endY="71" android:endColor="#F0437C" />
            </aapt:attr>
        </path>
    </group>
</vector>
