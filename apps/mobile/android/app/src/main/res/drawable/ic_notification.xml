<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="2.05" android:scaleY="2.05">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M43,32h22a11,11 0 0 1 11,11v22a11,11 0 0 1 -11,11h-22a11,11 0 0 1 -11,-11v-22a11,11 0 0 1 11,-11zM39.5,43.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0zM60.5,43.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0zM50,54a4,4 0 1 0 8,0a4,4 0 1 0 -8,0zM39.5,64.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0zM60.5,64.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0z"/>
  </group>
</vector>
