<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="com.baycrumb.nativemodule.ShortcutActivity"
      android:targetPackage="APPLICATION_ID">
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>

  <shortcut
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="save"
    android:shortcutShortLabel="@string/baycrumb_save_spot">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="baycrumb://save"
      android:targetClass="com.baycrumb.nativemodule.ShortcutActivity"
      android:targetPackage="APPLICATION_ID" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/baycrumb_save_phrases" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:icon="@mipmap/ic_launcher"
    android:shortcutId="find"
    android:shortcutShortLabel="@string/baycrumb_find_my_car">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="baycrumb://find"
      android:targetClass="com.baycrumb.nativemodule.ShortcutActivity"
      android:targetPackage="APPLICATION_ID" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/baycrumb_find_phrases" />
    </capability-binding>
  </shortcut>
</shortcuts>
