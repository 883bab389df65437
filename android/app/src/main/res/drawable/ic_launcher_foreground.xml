<!-- The logo of assets/icon.svg, inside the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="690"
    android:viewportHeight="690">
    <group android:translateX="145" android:translateY="138">
        <group android:pivotX="200" android:pivotY="300" android:rotation="-52">
            <path android:fillAlpha="0.55" android:fillColor="#FFFFFF" android:pathData="M200,300L165,122q35,-22 70,0z" />
        </group>
        <group android:pivotX="200" android:pivotY="300" android:rotation="-26">
            <path android:fillAlpha="0.78" android:fillColor="#FFFFFF" android:pathData="M200,300L165,122q35,-22 70,0z" />
        </group>
        <group android:pivotX="200" android:pivotY="300" android:rotation="0">
            <path android:fillAlpha="1" android:fillColor="#FFFFFF" android:pathData="M200,300L165,122q35,-22 70,0z" />
        </group>
        <group android:pivotX="200" android:pivotY="300" android:rotation="26">
            <path android:fillAlpha="0.78" android:fillColor="#FFFFFF" android:pathData="M200,300L165,122q35,-22 70,0z" />
        </group>
        <group android:pivotX="200" android:pivotY="300" android:rotation="52">
            <path android:fillAlpha="0.55" android:fillColor="#FFFFFF" android:pathData="M200,300L165,122q35,-22 70,0z" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M185,300a15,15 0 1,0 30,0a15,15 0 1,0 -30,0z" />
    </group>
</vector>
