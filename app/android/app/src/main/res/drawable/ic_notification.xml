<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="512"
    android:viewportHeight="512">
    <group android:pivotX="256" android:pivotY="256" android:scaleX="1.4" android:scaleY="1.4">
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="28"
            android:strokeLineCap="round"
            android:pathData="M104 184v-40a40 40 0 0 1 40-40h40M328 104h40a40 40 0 0 1 40 40v40M408 328v40a40 40 0 0 1-40 40h-40M184 408h-40a40 40 0 0 1-40-40v-40" />
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="18"
            android:strokeLineCap="round"
            android:pathData="M224 206v-14a12 12 0 0 1 12-12h40a12 12 0 0 1 12 12v14" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M182 206h148a22 22 0 0 1 22 22v26h-44v-8h-24v8h-56v-8h-24v8h-44v-26a22 22 0 0 1 22-22zM160 266h44v14h24v-14h56v14h24v-14h44v48a22 22 0 0 1-22 22H182a22 22 0 0 1-22-22z" />
    </group>
</vector>
