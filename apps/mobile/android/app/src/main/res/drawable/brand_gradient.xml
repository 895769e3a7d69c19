<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="@color/brand_start" android:endColor="@color/brand_end"/>
</shape>
