<!-- The launcher icon below API level 26. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="-14" android:translateY="-14">
        <path android:pathData="M34 18h40a16 16 0 0 1 16 16v40a16 16 0 0 1-16 16h-40a16 16 0 0 1-16-16v-40a16 16 0 0 1 16-16z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="@color/brand_gradient_end"
                    android:endX="90"
                    android:endY="90"
                    android:startColor="@color/brand_gradient_start"
                    android:startX="18"
                    android:startY="18"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M35.5 34h37a3.5 3.5 0 0 1 3.5 3.5v4a3.5 3.5 0 0 1-3.5 3.5h-37a3.5 3.5 0 0 1-3.5-3.5v-4a3.5 3.5 0 0 1 3.5-3.5zM39 34v11h2V34z" />
        <path
            android:fillAlpha="0.8"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M35.5 48.5h27a3.5 3.5 0 0 1 3.5 3.5v4a3.5 3.5 0 0 1-3.5 3.5h-27a3.5 3.5 0 0 1-3.5-3.5v-4a3.5 3.5 0 0 1 3.5-3.5zM39 48.5v11h2v-11z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M35.5 63h17a3.5 3.5 0 0 1 3.5 3.5v4a3.5 3.5 0 0 1-3.5 3.5h-17a3.5 3.5 0 0 1-3.5-3.5v-4a3.5 3.5 0 0 1 3.5-3.5zM39 63v11h2V63z" />
    </group>
</vector>
