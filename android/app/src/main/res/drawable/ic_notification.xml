<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="28"
    android:viewportHeight="28">
    <group android:translateX="-8.5" android:translateY="-8">
        <path android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M13.5,10h3.5q1.5,0 1.5,1.5v21q0,1.5 -1.5,1.5h-3.5q-1.5,0 -1.5,-1.5v-21q0,-1.5 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.85" android:pathData="M21.5,10h10q1.5,0 1.5,1.5v3.5q0,1.5 -1.5,1.5h-10q-1.5,0 -1.5,-1.5v-3.5q0,-1.5 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.6" android:pathData="M21.5,18.5h6q1.5,0 1.5,1.5v3.5q0,1.5 -1.5,1.5h-6q-1.5,0 -1.5,-1.5v-3.5q0,-1.5 1.5,-1.5z" />
    </group>
</vector>
