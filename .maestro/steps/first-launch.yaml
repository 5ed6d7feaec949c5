appId: com.baycrumb.app
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn: Next
- tapOn: Continue
