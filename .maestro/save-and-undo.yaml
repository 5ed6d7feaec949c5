# Not yet run on a phone.
appId: com.baycrumb.app
---
- runFlow: steps/first-launch.yaml
- tapOn: Save spot
- tapOn: Undo
- assertVisible: Save spot
- tapOn: History.*
- assertVisible: No past parking yet
