<resources>
    <string name="run">Carrera</string>
    <string name="walk">Caminata</string>
    <string name="hike">Senderismo</string>
    <string name="cycle">Bici</string>
    <string name="treadmill">Cinta</string>
    <string name="pause">Pausar</string>
    <string name="resume">Reanudar</string>
    <string name="finish">Terminar</string>
    <string name="heart_rate_and_cells">%1$s ppm · Celdas: %2$s</string>
    <string name="waiting">Guardados, esperando al teléfono: %d</string>
    <string name="no_sensors">No se puede grabar. Revisa los permisos de Stomp y termina otros entrenamientos.</string>
</resources>
