<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-10" android:translateX="-24" android:translateY="-24">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M32,37h44a4,4 0 0 1 4,4v8a5,5 0 0 0 0,10v8a4,4 0 0 1 -4,4h-44a4,4 0 0 1 -4,-4v-8a5,5 0 0 0 0,-10v-8a4,4 0 0 1 4,-4zM38,52a2,2 0 0 1 4,0v4a2,2 0 0 1 -4,0zM45,47.5a2,2 0 0 1 4,0v13a2,2 0 0 1 -4,0zM52,44a2,2 0 0 1 4,0v20a2,2 0 0 1 -4,0zM59,49.5a2,2 0 0 1 4,0v9a2,2 0 0 1 -4,0zM66,46.5a2,2 0 0 1 4,0v15a2,2 0 0 1 -4,0z" />
    </group>
</vector>
