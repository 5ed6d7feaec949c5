# Not yet run on a phone.
appId: com.baycrumb.app
---
- runFlow: steps/first-launch.yaml
- tapOn: Save spot
- stopApp
- openLink: baycrumb://find
- assertVisible: '.*You have arrived.*'
- tapOn: End parking
- tapOn: Yes, end parking
- assertVisible: '.*Last parked today.*'
