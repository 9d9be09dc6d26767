<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="10.5" android:translateY="11">
        <path android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M13.5,10h3.5q1.5,0 1.5,1.5v21q0,1.5 -1.5,1.5h-3.5q-1.5,0 -1.5,-1.5v-21q0,-1.5 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.85" android:pathData="M21.5,10h10q1.5,0 1.5,1.5v3.5q0,1.5 -1.5,1.5h-10q-1.5,0 -1.5,-1.5v-3.5q0,-1.5 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.6" android:pathData="M21.5,18.5h6q1.5,0 1.5,1.5v3.5q0,1.5 -1.5,1.5h-6q-1.5,0 -1.5,-1.5v-3.5q0,-1.5 1.5,-1.5z" />
    </group>
</vector>
