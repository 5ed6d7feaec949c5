# Not yet run on a phone.
appId: com.baycrumb.app
---
- runFlow: steps/first-launch.yaml
- tapOn: Save spot
- tapOn: Meter, Set
- tapOn: 2 h
- tapOn: Start
- stopApp
- launchApp
- assertVisible: 'Until .*, 1:59:\d\d'
