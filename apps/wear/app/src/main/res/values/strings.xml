<resources>
    <string name="app_name" translatable="false">Stomp</string>
    <string name="run">Run</string>
    <string name="walk">Walk</string>
    <string name="hike">Hike</string>
    <string name="cycle">Ride</string>
    <string name="treadmill">Treadmill</string>
    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="finish">Finish</string>
    <string name="heart_rate_and_cells">%1$s bpm · Cells: %2$s</string>
    <string name="waiting">Saved, waiting for your phone: %d</string>
    <string name="no_sensors">Can\'t record. Check Stomp\'s permissions and end other workouts.</string>
</resources>
