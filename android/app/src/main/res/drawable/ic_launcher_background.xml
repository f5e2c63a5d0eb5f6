<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="#1E0838"
        android:centerColor="#4B0082"
        android:endColor="#6A0D6E" />
</shape>
